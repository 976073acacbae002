<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground>
        <inset android:drawable="@drawable/logo_mark" android:inset="18%" />
    </foreground>
</adaptive-icon>
