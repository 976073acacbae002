<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#A5B4FC"
        android:pathData="M21 28h12v40H21a6 6 0 0 1 -6 -6V34a6 6 0 0 1 6 -6z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M38 28h37a6 6 0 0 1 6 6v28a6 6 0 0 1 -6 6H38v-5.5a3 3 0 0 0 0 -6V51a3 3 0 0 0 0 -6v-5.5a3 3 0 0 0 0 -6z" />
    <path
        android:pathData="M50 39h21M50 48h21M61 57h10"
        android:strokeColor="@color/brand"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
</vector>
