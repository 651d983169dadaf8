<resources>
    <string name="app_name">Noonward</string>
</resources>
