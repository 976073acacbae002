<resources>
    <string name="app_name">Counterfoil</string>
</resources>
